import {formatBottlesCsv, formatWearsCsv} from '@spritzfolk/rules/vaultExport';
import {formatLocalDate} from '@spritzfolk/rules/wears';
import {useSelector} from 'react-redux';

import ActionSheet from '../../components/ActionSheet';
import {useDevice} from '../../device/DeviceContext';
import {formatQuantity} from '../../format';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectBottles} from '../../store/vault/selectors';

/** Makes the files on the phone, so that it works offline. */
export default function ExportSheet({onClose}) {
  const {files} = useDevice();
  const bottles = useSelector(selectBottles);
  const wearCount = bottles.reduce((sum, {wears}) => sum + wears.length, 0);
  const [shareCsv] = useAsyncAction((subject, formatCsv) =>
    files.shareTextFile({
      name: `spritzfolk-${subject}-${formatLocalDate()}.csv`,
      mimeType: 'text/csv',
      text: formatCsv(bottles),
    }),
  );
  const actions = [
    {
      label: 'Export bottles',
      description: `${formatQuantity(bottles.length, 'bottle')}, in a file you can import again`,
      icon: 'bottle-tonic-outline',
      onPress: () => shareCsv('bottles', formatBottlesCsv),
    },
    {
      label: 'Export wears',
      description: `${formatQuantity(wearCount, 'wear')}, with dates and notes`,
      icon: 'calendar-check-outline',
      onPress: () => shareCsv('wears', formatWearsCsv),
    },
  ];
  return (
    <ActionSheet title="Export as CSV" actions={actions} onClose={onClose} />
  );
}
