import {
  RANKING_WINDOW_HOURS,
  scorePost,
  VAULT_BOOST,
} from '@spritzfolk/rules/ranking';
import DataLoader from 'dataloader';

import {findCandidates} from './candidates.js';

export const RANKING_DEPTH = 200;

// Leaves room for a viewer's blocks, and for scores to decay until the next request.
const CUTOFF_MARGIN = 0.97;
// The cutoff starts high and halves, so that a busy window is never read whole.
const INITIAL_CUTOFF = 1024;
const LOWEST_SCORE = scorePost(
  {likeCount: 0, replyCount: 0, repostCount: 0},
  {ageHours: RANKING_WINDOW_HOURS},
);

function rankForViewer({posts, ownedIdsByViewer}, viewer, minScore) {
  const blockedIds = new Set(viewer.blockedIds);
  const ownedIds = new Set(ownedIdsByViewer[viewer.id]);
  return posts
    .filter(post => !blockedIds.has(post.authorId))
    .map(({id, score, fragranceIds}) => {
      const isBoosted = fragranceIds.some(fragranceId =>
        ownedIds.has(fragranceId),
      );
      return {
        id,
        unboostedScore: score,
        score: isBoosted ? score * VAULT_BOOST : score,
      };
    })
    .filter(post => post.score >= minScore)
    .sort((a, b) => b.score - a.score)
    .slice(0, RANKING_DEPTH);
}

/**
 * `load(viewer)` resolves to the viewer's post ids, best first. Requests that
 * arrive while a query runs share the next one, so none gets an outdated order.
 */
export function createRankingLoader(db) {
  // A hint from the previous query. It changes the cost, never the result.
  let cutoffScore = INITIAL_CUTOFF;
  let runningBatch;

  async function rankPosts(viewers) {
    const viewerIds = viewers.map(viewer => viewer.id);
    for (let minScore = cutoffScore; ; minScore /= 2) {
      const candidates = await findCandidates(db, viewerIds, minScore);
      const rankings = viewers.map(viewer =>
        rankForViewer(candidates, viewer, minScore),
      );
      const areFull = rankings.every(
        ranking => ranking.length === RANKING_DEPTH,
      );
      if (areFull || minScore < LOWEST_SCORE) {
        const scores = rankings[0].map(post => post.unboostedScore);
        cutoffScore = areFull ? CUTOFF_MARGIN * Math.min(...scores) : 0;
        return rankings.map(ranking => ranking.map(post => post.id));
      }
    }
  }

  function startBatch(viewers) {
    runningBatch = rankPosts(viewers);
    return runningBatch;
  }

  return new DataLoader(startBatch, {
    cache: false,
    batchScheduleFn: dispatch =>
      Promise.allSettled([runningBatch]).then(dispatch),
  });
}
