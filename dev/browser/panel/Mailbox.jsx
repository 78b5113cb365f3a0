import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 3;

export default function Mailbox() {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const fetchMessages = () =>
      fetch('/dev-api/mailbox')
        .then(response => response.json())
        .then(setMessages, () => setMessages([]));
    const intervalId = setInterval(fetchMessages, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <section>
      <h2>Mailbox</h2>
      <p>Sign in with any address. Its code arrives here.</p>
      <ul>
        {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({id, to, subject}) => (
          <li key={id}>
            <strong>{subject}</strong>
            <small>{to}</small>
          </li>
        ))}
      </ul>
    </section>
  );
}
