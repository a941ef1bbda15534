import { EAR_TAG_PATH } from '@stockbook/domain/look/shapes';
import { TAG_PLASTIC } from '@stockbook/domain/look/tag-colours';
import type { Animal } from '@stockbook/domain/model/animal';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColours } from '@/ui/theme';

/** Its visual tag in that tag's colour, or else the round button of an electronic one. */
export function AnimalTag({ animal, size = 32 }: { animal: Animal; size?: number }): ReactElement {
  const { outline, greenSoft, surface } = useColours();
  const fill = animal.vidColour ? TAG_PLASTIC[animal.vidColour] : greenSoft;
  const edge = { stroke: outline, strokeWidth: 2 };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      {animal.vid === undefined ? (
        <>
          <Circle cx={32} cy={32} r={26} fill={fill} {...edge} />
          <Circle cx={32} cy={32} r={7} fill={surface} {...edge} />
        </>
      ) : (
        <Path d={EAR_TAG_PATH} fill={fill} fillRule="evenodd" {...edge} />
      )}
    </Svg>
  );
}
