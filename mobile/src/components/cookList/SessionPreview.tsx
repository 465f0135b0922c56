import type { Portion } from '@meal-prep/core/cooking/session';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePlan } from '@/hooks/usePlan';
import { usePremium } from '@/hooks/usePremium';
import { GetReady } from './GetReady';
import { PlanCard } from './PlanCard';

interface Props {
  portions: Portion[];
  /** The dishes, which stand between the plan and what to get out. */
  children: ReactNode;
}

export function SessionPreview({ portions, children }: Props): ReactElement {
  const planned = usePlan(portions);
  const premium = usePremium();
  const menu = planned && { ...planned, plan: premium ? planned.merged : planned.inTurn };
  return (
    <>
      {menu ? <PlanCard planned={planned} menu={menu} /> : <Skeleton style={styles.skeleton} />}
      {children}
      {menu && <GetReady menu={menu} />}
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 340 } });
