import { useEffect, useState, type ReactElement } from "react";

import { API_URL } from "../apiUrl";

const POLL_INTERVAL_MS = 2_000;
const VISIBLE_MESSAGE_COUNT = 4;

interface Message {
  channel: "sms" | "mail";
  to: string;
  text: string;
  sentAt: string;
}

export function MessageInbox(): ReactElement {
  const [messages, setMessages] = useState<Message[]>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`${API_URL}/dev/messages`)
        .then((response) => response.json())
        .then(setMessages, () => undefined);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>SMS and mail</h2>
      {messages.length === 0 && <small>Sign-in and reset codes appear here.</small>}
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ channel, to, text, sentAt }) => (
        <p key={sentAt}>
          <small>
            {channel} to {to}
          </small>
          {text}
        </p>
      ))}
    </section>
  );
}
