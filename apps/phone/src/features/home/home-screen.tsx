import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useIsWide } from '@/ui/theme';
import { UndoBar } from '@/ui/undo-bar';
import { HomeAlarms } from '../alarms/alarm-sections';
import { BackupSection } from '../backup/backup-section';
import { UpdateNotice } from '../browser/in-browser';
import { SpeciesOffer } from '../species/species-offer';
import { RunNotice } from '../yard/run-notice';
import { HomeCover } from './home-cover';
import { NeedsAttention } from './needs-attention';
import { Shortcuts } from './shortcuts';
import { StockByType } from './stock-by-type';

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <ScrollView style={styles.page} contentContainerStyle={styles.fill}>
        <HomeCover />
        <View style={[styles.fill, styles.sections]}>
          <RunNotice />
          {!wide && <Shortcuts />}
          <UpdateNotice />
          <View style={[styles.fill, styles.spaced, wide && styles.across]}>
            <View style={wide && styles.half}>
              <StockByType />
            </View>
            <View style={[styles.spaced, wide && styles.half]}>
              <NeedsAttention />
              <HomeAlarms />
              <SpeciesOffer />
              <BackupSection />
            </View>
          </View>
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
  spaced: { gap: 16 },
  across: { flexDirection: 'row', gap: 24, paddingHorizontal: 24 },
  half: { flex: 1 },
  sections: { gap: 16, paddingTop: 8, paddingBottom: 32 },
}));
