import {REPORT_REASONS} from '@spritzfolk/rules/reports';
import {useState} from 'react';

import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import HidePostSheet from '../../../components/post/HidePostSheet';
import PostSkeleton from '../../../components/skeleton/PostSkeleton';
import {formatAge, formatQuantity} from '../../../format';
import {useToast} from '../../../hooks/useToast';
import {
  useDismissReportsMutation,
  useListReportGroupsInfiniteQuery,
} from '../../../queries/moderation';
import SuspendSheet from '../members/SuspendSheet';
import ReviewCard from './ReviewCard';

function summarizeGroup({post, reasons, createdAt}) {
  const reportCount = reasons.reduce((sum, {count}) => sum + count, 0);
  const postKind = post?.replyToId ? 'Reply' : 'Post';
  return [
    post ? postKind : 'Account',
    formatQuantity(reportCount, 'report'),
    formatAge(createdAt),
  ].join(' · ');
}

function formatReason({reason, count}) {
  return count > 1
    ? `${REPORT_REASONS[reason]} (${count})`
    : REPORT_REASONS[reason];
}

function UpholdReportSheet({group: {post, member, reasons}, onClose}) {
  const sheetProps = {initialReason: reasons[0].reason, onClose};
  return post ? (
    <HidePostSheet postId={post.id} {...sheetProps} />
  ) : (
    <SuspendSheet member={member} {...sheetProps} />
  );
}

export default function ReportQueue() {
  const query = useListReportGroupsInfiniteQuery();
  const [dismissReports] = useDismissReportsMutation();
  const showToast = useToast();
  const [selectedGroup, setSelectedGroup] = useState(null);

  async function dismissGroup(group) {
    await dismissReports(group.id).unwrap();
    showToast('Dismissed');
  }

  function renderGroup({item: group}) {
    return (
      <ReviewCard
        eyebrow={summarizeGroup(group)}
        reasonText={group.reasons.map(formatReason).join(', ')}
        member={group.member}
        post={group.post}
        actions={[
          {label: 'Dismiss', onPress: () => dismissGroup(group)},
          {
            label: group.post ? 'Hide' : 'Suspend',
            variant: 'danger',
            onPress: () => setSelectedGroup(group),
          },
        ]}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderGroup}
        skeleton={<PostSkeleton />}
        emptyState={
          <EmptyState
            icon="shield-check-outline"
            title="No open reports"
            message="Reported posts and accounts appear here, oldest first."
          />
        }
      />
      {selectedGroup && (
        <UpholdReportSheet
          group={selectedGroup}
          onClose={() => setSelectedGroup(null)}
        />
      )}
    </>
  );
}
