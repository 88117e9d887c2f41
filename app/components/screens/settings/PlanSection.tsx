import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BillingService} from '../../../lib/services/billingService';
import {useAction} from '../../../lib/services/useAction';
import {useLoad} from '../../../lib/services/useLoad';
import {
  Banner,
  Button,
  LoadingState,
  Pill,
  Row,
  RowList,
  Section,
  useToast,
} from '../../ui';

interface PlanSectionProps {
  billing: BillingService;
}

export function PlanSection({billing}: PlanSectionProps): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const {data, error, isLoading, reload} = useLoad(
    useCallback(
      () => Promise.all([billing.getPlans(), billing.entitlement()]),
      [billing],
    ),
  );
  const [plans, entitlement] = data ?? [];
  const [buyingId, setBuyingId] = useState<string>();
  const buyOrRestore = useAction(async (planId?: string) => {
    setBuyingId(planId);
    if (planId) {
      await billing.purchase(planId);
    } else {
      const restored = await billing.restore();
      toast({
        message: t(
          restored.planId
            ? 'settings.plan.restored'
            : 'settings.plan.nothingToRestore',
        ),
      });
    }
    reload();
  });

  return (
    <Section
      label={t('settings.plan.title')}
      aside={entitlement?.planId === null ? t('settings.plan.none') : null}
      error={buyOrRestore.error && t('settings.plan.failed')}>
      {isLoading && <LoadingState />}
      {error && (
        <Banner
          tone="warning"
          message={t('settings.plan.unavailable')}
          action={{label: t('common.retry'), onPress: reload}}
        />
      )}
      {plans && (
        <RowList>
          {plans.map(({id, name, price}) => (
            <Row
              key={id}
              testID={`plan-${id}`}
              title={name}
              subtitle={price}
              trailing={
                id === entitlement?.planId ? (
                  <Pill
                    tone="success"
                    icon={faCheck}
                    label={t('settings.plan.current')}
                  />
                ) : (
                  <Button
                    variant="outline"
                    label={t('settings.plan.choose')}
                    aria-label={t('settings.plan.chooseNamed', {name})}
                    busy={buyOrRestore.isBusy && buyingId === id}
                    onPress={() => buyOrRestore.run(id)}
                  />
                )
              }
            />
          ))}
          <Button
            variant="link"
            label={t('settings.plan.restore')}
            busy={buyOrRestore.isBusy && !buyingId}
            onPress={buyOrRestore.run}
          />
        </RowList>
      )}
    </Section>
  );
}
