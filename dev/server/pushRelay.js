/** A push sender that holds each message until the local Push collects it. */
export function createPushRelay() {
  const messagesByToken = new Map();

  async function send({token, message}) {
    messagesByToken.set(token, [
      ...(messagesByToken.get(token) ?? []),
      message,
    ]);
  }

  async function registerRoutes(app) {
    app.get(
      '/dev-api/pushes/:token',
      {config: {access: 'public'}},
      ({params}) => {
        const messages = messagesByToken.get(params.token) ?? [];
        messagesByToken.delete(params.token);
        return messages;
      },
    );
  }

  return {send, registerRoutes};
}
