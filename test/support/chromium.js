import which from 'which';

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
};
