import {buildLinkPath} from '@spritzfolk/rules/links';

import {useDevice} from '../device/DeviceContext';
import {useToast} from './useToast';

/** Returns a function that opens the system share sheet with a public page's URL. */
export function useShareLink() {
  const {serverUrl, shareLink} = useDevice();
  const showToast = useToast();
  return (linkType, value, title) =>
    shareLink({
      title,
      url: `${serverUrl}/${buildLinkPath(linkType, value)}`,
    }).catch(() => showToast('Couldn’t open the share sheet.'));
}
