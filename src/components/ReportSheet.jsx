import {REPORT_REASONS} from '@spritzfolk/rules/reports';

import {useAsyncAction} from '../hooks/useAsyncAction';
import {useToast} from '../hooks/useToast';
import {createReport} from '../queries/reports';
import ActionSheet from './ActionSheet';

/** @param target `{postId}` or `{userId}`. */
export default function ReportSheet({target, onClose}) {
  const showToast = useToast();
  const [sendReport] = useAsyncAction(async reason => {
    await createReport({...target, reason});
    showToast('Thank you. Our moderators will take a look.');
  });
  const actions = Object.entries(REPORT_REASONS).map(([reason, label]) => ({
    label,
    onPress: () => sendReport(reason),
  }));
  return (
    <ActionSheet title="What’s wrong?" actions={actions} onClose={onClose} />
  );
}
