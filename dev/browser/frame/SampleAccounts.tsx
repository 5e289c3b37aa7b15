import { SAMPLE_ACCOUNTS } from '../../seed/sampleAccounts';
import { CopyButton } from './CopyButton';

export function SampleAccounts() {
  return (
    <section aria-label="Sample accounts">
      <h2>Sample accounts</h2>
      <ul className="card">
        {SAMPLE_ACCOUNTS.map(({ email, displayName, description }) => (
          <li key={email}>
            <div>
              <strong>{email}</strong>
              <p>
                {displayName} · {description}
              </p>
            </div>
            <CopyButton text={email} label="Copy" />
          </li>
        ))}
      </ul>
    </section>
  );
}
