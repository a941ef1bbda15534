import { MAPBOX_MARK_PATH, MAPBOX_URL, TILE_CREDITS } from '@stockbook/domain/map/base';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/ui/text';
import { themedStyles, useColours } from '@/ui/theme';

export function TileCredits(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.credits}>
      <Svg aria-hidden width={16} height={16} viewBox="0 0 20 20">
        <Path d={MAPBOX_MARK_PATH} fill={useColours().ink} fillRule="evenodd" />
      </Svg>
      {[{ label: 'mapbox', url: MAPBOX_URL }, ...TILE_CREDITS].map(({ label, url }) => (
        <Text
          key={url}
          role="link"
          variant="small"
          maxFontSizeMultiplier={1.3}
          style={url !== MAPBOX_URL && styles.link}
          onPress={() => void Linking.openURL(url)}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  credits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    paddingHorizontal: 6,
    backgroundColor: colours.surface,
  },
  link: { fontSize: 11, lineHeight: 24 },
}));
