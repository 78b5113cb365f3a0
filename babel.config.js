const SERVER_URL_VARIABLE = 'SPRITZFOLK_SERVER_URL';

function assertHttpsOrigin(serverUrl) {
  const url = URL.parse(serverUrl);
  if (url?.protocol !== 'https:' || url.origin !== serverUrl) {
    throw new Error(
      `A release build needs ${SERVER_URL_VARIABLE} set to an HTTPS origin with no path or trailing slash, such as https://api.example.com. Received: ${serverUrl}`,
    );
  }
}

module.exports = api => {
  const serverUrl = api.cache.using(() => process.env[SERVER_URL_VARIABLE]);
  if (api.env('production')) {
    assertHttpsOrigin(serverUrl);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        {include: [SERVER_URL_VARIABLE]},
      ],
      'react-native-worklets/plugin',
    ],
  };
};
