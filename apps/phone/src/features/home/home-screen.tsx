import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/ui/theme';
import { UndoBar } from '@/ui/undo-bar';
import { HomeAlarms } from '../alarms/alarm-sections';
import { BackupSection } from '../backup/backup-section';
import { SpeciesOffer } from '../species/species-offer';
import { HomeCover } from './home-cover';
import { NeedsAttention } from './needs-attention';
import { Shortcuts } from './shortcuts';
import { StockByType } from './stock-by-type';

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView style={styles.page} contentContainerStyle={styles.fill}>
        <HomeCover />
        <View style={[styles.fill, styles.sections]}>
          <Shortcuts />
          <StockByType />
          <NeedsAttention />
          <HomeAlarms />
          <SpeciesOffer />
          <BackupSection />
        </View>
      </ScrollView>
      <UndoBar />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.cover },
  page: { backgroundColor: colours.ground },
  fill: { flexGrow: 1 },
  sections: { gap: 16, paddingTop: 8, paddingBottom: 32 },
}));
