import {TEST_LOGINS, TEST_PASSWORD} from '../../seed/accounts';
import {Section} from './fields';

/** Types `values` into the sign-in form, if it is open. */
function fillSignInForm(phoneWindow: Window, values: string[]) {
  const inputs = phoneWindow.document.querySelectorAll('input');
  if (inputs.length !== values.length) {
    return;
  }
  inputs.forEach((input, index) => {
    // React ignores an assignment through the element's own `value` property.
    Reflect.set(Object.getPrototypeOf(input), 'value', values[index], input);
    input.dispatchEvent(new Event('input', {bubbles: true}));
  });
}

export function LoginSection({phoneWindow}: {phoneWindow: Window}) {
  return (
    <Section title="Test logins">
      {TEST_LOGINS.map(({organizationCode, username, purpose}) => (
        <button
          key={username}
          className="login"
          onClick={() =>
            fillSignInForm(phoneWindow, [
              organizationCode,
              username,
              TEST_PASSWORD,
            ])
          }>
          <code>
            {organizationCode} {username}
          </code>
          <span>{purpose}</span>
        </button>
      ))}
      <p>
        Click one to fill in the sign-in form. The password is{' '}
        <code>{TEST_PASSWORD}</code>.
      </p>
    </Section>
  );
}
