import { Tabs } from 'expo-router/js-tabs';
import { Fragment, type ReactElement } from 'react';
import { TabBar } from '@/features/shell/tab-bar';
import { useFarm } from '@/services/farm';
import { InTabContext } from '@/ui/screen';

export default function TabsLayout(): ReactElement {
  const { farmId } = useFarm();
  return (
    <InTabContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
        // The key starts each tab afresh on another farm.
        screenLayout={({ children }) => <Fragment key={farmId}>{children}</Fragment>}
      />
    </InTabContext>
  );
}
