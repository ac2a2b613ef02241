import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChoice } from '../../components/LanguageChoice';
import { Banner, Card } from '../../components/ui';
import { call } from '../../services/call';
import { useSessionStore } from '../../stores/sessionStore';
import { AuthLayout } from './AuthLayout';
import { CodeForm } from './CodeForm';
import { PhoneForm } from './PhoneForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { language, signOutReason, signInPhone: phone } = useSessionStore();
  const [codeSentAt, setCodeSentAt] = useState<number | null>(null);

  async function requestCode(requestedPhone: string): Promise<void> {
    await call('requestSignInCode', { phone: requestedPhone, language: language ?? 'en' });
    useSessionStore.setState({ signOutReason: null, signInPhone: requestedPhone });
    setCodeSentAt(Date.now());
  }

  return (
    <AuthLayout>
      {signOutReason && <Banner tone="warning" message={t(`errors.${signOutReason}`)} />}
      {codeSentAt === null ? (
        <>
          <PhoneForm initialPhone={phone} onSubmit={requestCode} />
          <Card>
            <LanguageChoice />
          </Card>
        </>
      ) : (
        <CodeForm
          key={codeSentAt}
          phone={phone}
          sentAt={codeSentAt}
          onResend={() => requestCode(phone)}
          onChangeNumber={() => setCodeSentAt(null)}
        />
      )}
    </AuthLayout>
  );
}
