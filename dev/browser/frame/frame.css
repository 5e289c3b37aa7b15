.frame {
  --phone-height: min(844px, 100vh - 48px);

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(32px, 6vw, 80px);
  padding: 0 28px;
  background: radial-gradient(60% 70% at 36% 45%, #2a1a47, transparent);
}

.phone {
  flex: none;
  width: 390px;
  height: var(--phone-height);
  border: none;
  border-radius: 28px;
  background: var(--background);
  box-shadow:
    0 0 0 10px #040305,
    0 0 0 12px #4a4456,
    0 30px 80px 12px rgb(0 0 0 / 60%);
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: 22px;
  width: 460px;
  height: var(--phone-height);
  overflow-y: auto;
  font-size: 14px;
  line-height: 1.45;
  overflow-wrap: anywhere;

  h1 {
    display: flex;
    align-items: center;
    gap: 12px;
    margin: 0 0 8px;
    font-size: 26px;
  }

  h1 img {
    width: 36px;
  }

  h2 {
    margin: 0 0 8px;
    color: var(--text-secondary);
    font-size: 12px;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  p {
    margin: 2px 0 0;
    color: var(--text-secondary);
  }

  code {
    color: var(--accent-text);
    font-size: 12px;
  }

  button {
    flex: none;
    min-width: 72px;
    padding: 7px 12px;
    border: 1px solid var(--border);
    border-radius: 999px;
    background: none;
    color: var(--accent-text);
    font: inherit;
    cursor: pointer;
  }

  button:hover {
    background: var(--border);
  }

  .message-text {
    margin-top: 8px;
    color: var(--text);
    white-space: pre-wrap;
  }
}

.card {
  margin: 0;
  padding: 0 16px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  scrollbar-width: thin;

  li {
    display: flex;
    align-items: flex-start;
    justify-content: space-between;
    gap: 12px;
    padding: 10px 0;
  }

  li + li {
    border-top: 1px solid var(--border);
  }
}

.sidebar .samples {
  display: flex;
  gap: 10px;
  margin-bottom: 8px;

  button {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 10px;
    padding: 8px;
    border-radius: 16px;
    background: var(--surface);
  }

  button:hover,
  button[aria-pressed='true'] {
    border-color: var(--accent-text);
  }

  img {
    width: 44px;
    height: 44px;
    border-radius: 8px;
    object-fit: cover;
  }
}

.inbox {
  display: flex;
  flex-direction: column;
  min-height: 170px;
}

@media (width < 800px) {
  .frame {
    padding: 0;
  }

  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }

  .sidebar {
    display: none;
  }
}
