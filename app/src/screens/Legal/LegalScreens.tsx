import { formatFaceValue } from '@punnet/domain/points';
import { privacyRoutes, PURGE_DEADLINE_DAYS } from '@punnet/domain/privacy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollBody } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { useServices } from '../../services/runtime';
import { useChain } from '../../services/useChain';

function LegalDocument({ name }: { name: 'rules' | 'privacy' }): ReactNode {
  const { t } = useTranslation();
  const chain = useChain();
  const { api } = useServices();
  const { companyName, contactEmail } = chain;
  const contactAdvice = contactEmail
    ? t('legal.askByEmail', { companyName, contactEmail })
    : t('legal.askInStore', { companyName });
  const sections = t(`legal.${name}`, {
    returnObjects: true,
    companyName,
    contactAdvice,
    pointPrice: formatFaceValue(chain.centsPerPoint, chain.currency),
    pointsPerVoucher: chain.pointsPerVoucher,
    voucherValue: formatFaceValue(chain.voucherValueCents, chain.currency),
    voucherValidityDays: chain.voucherValidityDays,
    deletionUrl: api.baseUrl + privacyRoutes.getDeletionPage.path,
    purgeDays: PURGE_DEADLINE_DAYS,
  });

  return (
    <Screen toolbar={<Toolbar title={t(`legal.${name}Title`)} />}>
      <ScrollBody>
        {sections.map(section => (
          <Column key={section.heading} gap="xs">
            <Text role="heading" variant="heading">
              {section.heading}
            </Text>
            <Text selectable>{section.text}</Text>
          </Column>
        ))}
      </ScrollBody>
    </Screen>
  );
}

export function RulesScreen(): ReactNode {
  return <LegalDocument name="rules" />;
}

export function PrivacyNoticeScreen(): ReactNode {
  return <LegalDocument name="privacy" />;
}
