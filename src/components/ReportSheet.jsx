import {REPORT_REASONS} from '@spritzfolk/rules/reports';

import {useToast} from '../hooks/useToast';
import {createReport} from '../queries/reports';
import ReasonSheet from './ReasonSheet';

/** @param target `{postId}` or `{userId}`. */
export default function ReportSheet({target, onClose}) {
  const showToast = useToast();

  async function sendReport(reason) {
    await createReport({...target, reason});
    showToast('Thank you. Our moderators will take a look.');
  }

  return (
    <ReasonSheet
      title={target.postId ? 'Report this post' : 'Report this account'}
      message="What’s wrong? The member isn’t told who reported them."
      labelsByReason={REPORT_REASONS}
      confirmLabel="Send report"
      onConfirm={sendReport}
      onClose={onClose}
    />
  );
}
