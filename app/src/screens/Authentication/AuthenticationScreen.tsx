import FullCrateDrawing from '@punnet/brand/drawings/crate-full.svg';
import EnvelopeDrawing from '@punnet/brand/drawings/envelope.svg';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Headline } from '../../components/Headline';
import { HeroDrawing, HeroScreen } from '../../components/HeroScreen';
import { useFinishOnboarding } from '../../features/account/useFinishOnboarding';
import type { ScreenProps } from '../../libs/routes';
import { useMember } from '../../services/useMember';
import { CodeEntry } from './CodeEntry';
import { EmailField, SignUpFields, SubmitButton } from './FormFields';
import { useAuthenticationFlow } from './useAuthenticationFlow';

/** Low enough to leave the first field above the keyboard on a small phone. */
const HERO_HEIGHT = 132;

export function AuthenticationScreen({
  route,
  navigation,
}: ScreenProps<'Authentication'>): ReactNode {
  const { intent } = route.params;
  const { t } = useTranslation();
  const { step, form, requestCode, verifyCode, restart } = useAuthenticationFlow(intent);
  const finishOnboarding = useFinishOnboarding();
  const isSignedIn = useMember() !== null;

  usePreventRemove(step.name !== 'details' && !isSignedIn, restart);

  const leaveScreen = useEffectEvent(() => {
    const isFirstLaunch = navigation.getState().routes[0]?.name !== 'Tabs';
    if (isFirstLaunch) {
      finishOnboarding();
    } else {
      navigation.goBack();
    }
  });

  useEffect(() => {
    if (isSignedIn) {
      leaveScreen();
    }
  }, [isSignedIn]);

  const drawing = step.name === 'code' ? EnvelopeDrawing : FullCrateDrawing;
  return (
    <HeroScreen
      scrollResetKey={step.name}
      tint="peach"
      hero={<HeroDrawing source={drawing} height={HERO_HEIGHT} />}
    >
      {step.name === 'details' && (
        <>
          <Headline title={t(`account.${intent}Title`)} message={t(`account.${intent}Message`)} />
          <EmailField form={form} isOnlyField={intent === 'signIn'} />
          {intent === 'signUp' && <SignUpFields form={form} />}
          <SubmitButton form={form} label={t('account.sendCode')} />
        </>
      )}
      {step.name === 'code' && (
        <CodeEntry
          email={step.details.email}
          isNewCode={step.isNewCode}
          onVerify={code => verifyCode({ ...step.details, code })}
          onResend={() => requestCode(step.details.email)}
          onChangeEmail={restart}
        />
      )}
      {step.name === 'newMember' && (
        <>
          <Headline
            title={t('account.newMemberTitle')}
            message={t('account.newMemberMessage', { email: step.email })}
          />
          <SignUpFields form={form} />
          <SubmitButton form={form} label={t('account.createAccount')} />
        </>
      )}
    </HeroScreen>
  );
}
