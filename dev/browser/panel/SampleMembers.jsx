import {SAMPLE_MEMBERS} from '../../samples/members';

function describeRoles({isPro, isModerator, isOfficial}) {
  return [
    isPro ? 'Pro' : 'Free',
    isModerator && 'moderator',
    isOfficial && 'official',
  ]
    .filter(Boolean)
    .join(', ');
}

export default function SampleMembers() {
  return (
    <section>
      <h2>Sample members</h2>
      <p>For a second phone, open this page in a private window.</p>
      <ul>
        {SAMPLE_MEMBERS.map(member => (
          <li key={member.handle}>
            <code>{member.handle}@example.com</code>
            <small>{describeRoles(member)}</small>
          </li>
        ))}
      </ul>
    </section>
  );
}
