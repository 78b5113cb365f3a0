import {createContext, useContext} from 'react';

/**
 * Everything that differs by platform. An entry point hands one to `App`.
 *
 * @typedef {object} Device
 * @property {string} serverUrl The server's origin, without "/v1".
 * @property {Function} Pager Has the props and ref of react-native-pager-view.
 * @property {Function} CachedImage Takes `source`, `resizeMode` and `style`.
 * @property {Function} RefreshControl Has the props of React Native's own.
 * @property {Picker} picker
 * @property {Permissions} permissions
 * @property {Files} files
 * @property {(link: {title: string, url: string}) => Promise<void>} shareLink
 * @property {() => void} playHaptic
 * @property {(listener: (isConnected: boolean) => void) => () => void} subscribeToNetwork
 * @property {AppleSignIn | null} appleSignIn Null where it is not offered.
 * @property {import('./billing').Billing | null} billing Null disables purchases.
 * @property {import('./push').Push} push
 */

/**
 * Each method resolves to an empty array when the member cancels, and rejects
 * with an error whose message can be shown to them.
 *
 * @typedef {object} Picker
 * @property {(maxCount: number) => Promise<Asset[]>} pickPhotos
 * @property {() => Promise<Asset[]>} pickVideo
 * @property {() => Promise<Asset[]>} takePhoto
 * @property {() => Promise<Asset[]>} recordVideo
 */

/**
 * A local file. Plain data, so that a draft can store it. A photo or video
 * lasts until `files.deleteAssetsExcept` deletes it.
 *
 * @typedef {object} Asset
 * @property {'photo' | 'video' | 'document'} kind
 * @property {string} uri A source for `Image`. Uploads use `files.createUploadPart`.
 * @property {string} name
 * @property {string} mimeType
 * @property {number} [durationS] 0 when the picker cannot tell.
 * @property {Asset} [poster] A still of a video.
 */

/**
 * @typedef {object} Permissions
 * @property {(name: 'camera' | 'photos') => Promise<'granted' | 'denied' | 'undetermined'>} check
 * @property {(name: 'camera' | 'photos') => Promise<'granted' | 'denied'>} request
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} Files
 * @property {(asset: Asset) => Promise<object>} createUploadPart A FormData value. Compresses a video.
 * @property {(assets: Asset[]) => Promise<void>} deleteAssetsExcept Deletes every other picked photo and video.
 * @property {() => Promise<Asset | null>} pickSpreadsheet Null when the member cancels.
 * @property {(file: {name: string, mimeType: string, text: string}) => Promise<void>} shareTextFile
 */

/**
 * @typedef {object} AppleSignIn
 * @property {Function} Button Takes `onPress` and `style`.
 * @property {() => Promise<AppleCredential | null>} requestCredential Null when the member cancels.
 *
 * @typedef {object} AppleCredential
 * @property {string} identityToken
 * @property {string} authorizationCode
 * @property {string} nonce The raw value, whose SHA-256 hash is in the token.
 * @property {string | null} fullName Apple sends it on the first sign-in only.
 */

export const DeviceContext = createContext(null);

/** @returns {Device} */
export function useDevice() {
  return useContext(DeviceContext);
}
