import type { ColourName } from '@stockbook/domain/look/colours';
import { router } from 'expo-router';
import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { ActivityIndicator, PixelRatio, Pressable, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { PaneContext } from './pane';
import { Text } from './text';
import { EDGE, MAIN_TARGET, themedStyles, useColours } from './theme';
import { type PressHandler, usePress } from './use-press';

/** Children go under the title and the figure, across the row: badges, a bar. */
export interface ListItemProps extends PropsWithChildren {
  title: string;
  detail?: string;
  figure?: string;
  /** Follows the figure in smaller type: "bales". */
  unit?: string;
  figureDetail?: string;
  /** Plain words at the right, where a figure would be too loud. */
  value?: string;
  /** A lighter line, for a part of the row above it. */
  minor?: boolean;
  /** Puts the children between the title and the figure, where the row is wide enough. */
  across?: boolean;
  icon?: IconName;
  /** Of the icon, the title and the figure. */
  colour?: ColourName;
  leading?: ReactNode;
  /** A badge or a control of its own, in place of the chevron. */
  trailing?: ReactNode;
  /** Makes the row one of several to choose from, with a tick in place of the chevron. */
  selected?: boolean;
  /** Several can be selected at once. */
  multiple?: boolean;
  /** For a row that opens in place. */
  expanded?: boolean;
  onPress?: PressHandler;
  /** In place of onPress: the screen that it opens, which at a desk shows beside its list. */
  href?: string;
}

/** A title that takes more room than this many letters has its figure under it, not beside it. */
const LONG_TITLE = 30;
/** A second line longer than this runs under the figure, where it would wrap beside it. */
const LONG_DETAIL = 24;

function Words({
  title,
  detail,
  figure,
  unit,
  figureDetail,
  value,
  minor,
  across,
  colour,
  children,
}: ListItemProps): ReactElement {
  const styles = useStyles();
  const long = title.length * PixelRatio.getFontScale() > LONG_TITLE;
  const second = detail ? <Text variant="detail">{detail}</Text> : null;
  const under = Boolean(figure) && !figureDetail && !across && Number(detail?.length) > LONG_DETAIL;
  return (
    <View style={styles.words}>
      <View style={styles.line}>
        <View style={[styles.names, long && styles.wide, across && styles.first]}>
          <Text variant={minor ? 'body' : 'label'} colour={colour}>
            {title}
          </Text>
          {!under && second}
        </View>
        {across && <View style={styles.between}>{children}</View>}
        {(figure ?? value ?? figureDetail) !== undefined && (
          <View
            style={[
              styles.figures,
              across ? styles.last : Boolean(figure) && styles.levelWithTitle,
            ]}
          >
            {figure ? (
              <Text variant={minor ? 'label' : 'figure'} colour={colour} align="right">
                {figure}
                {unit ? <Text variant="detail"> {unit}</Text> : null}
              </Text>
            ) : null}
            {value ? <Text align="right">{value}</Text> : null}
            {figureDetail ? (
              <Text variant="detail" align="right">
                {figureDetail}
              </Text>
            ) : null}
          </View>
        )}
        {under && <View style={styles.under}>{second}</View>}
      </View>
      {!across && children}
    </View>
  );
}

/** One ruled line of the book: the name on the left and the figure on the right. */
export function ListItem(props: ListItemProps): ReactElement {
  const { icon, colour, leading, trailing, selected, href } = props;
  const beside = use(PaneContext)?.beside;
  const open = href !== undefined && href.split('?')[0] === beside?.path;
  const onPress = href
    ? (): void => (beside ? beside.open(href) : router.navigate(href))
    : props.onPress;
  const styles = useStyles();
  const colours = useColours();
  const { press, busy } = usePress(onPress);
  const choice = props.multiple ? 'checkbox' : 'radio';
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} colour={colour} />)}
      <Words {...props} />
    </>
  );
  const mark =
    selected === undefined ? (
      !trailing && (
        <View style={styles.chevron}>
          <Icon name={props.expanded ? 'chevron-down' : 'chevron-right'} colour="outline" />
        </View>
      )
    ) : (
      <Icon
        name={selected ? 'check-circle' : 'circle-outline'}
        colour={selected ? 'green' : 'outline'}
      />
    );
  return (
    <View style={[styles.row, open && styles.selected]}>
      {onPress ? (
        <Pressable
          role={selected === undefined ? 'button' : choice}
          aria-checked={selected}
          aria-expanded={props.expanded}
          aria-current={open || undefined}
          onPress={press}
          style={({ pressed }) => [
            styles.body,
            selected && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          {content}
          {busy ? (
            <ActivityIndicator
              aria-hidden
              color={colours.green}
              style={selected === undefined && styles.chevron}
            />
          ) : (
            mark
          )}
        </Pressable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  body: {
    flex: 1,
    minHeight: MAIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: EDGE,
    paddingVertical: 12,
  },
  selected: { backgroundColor: colours.greenSoft },
  pressed: { backgroundColor: colours.sunken },
  words: { flex: 1, gap: 8 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  wide: { flexBasis: '70%' },
  under: { width: '100%' },
  first: { flexGrow: 0, flexBasis: '32%' },
  between: { flex: 1, gap: 8 },
  last: { width: 128 },
  levelWithTitle: { alignSelf: 'flex-start' },
  figures: { maxWidth: '100%', marginLeft: 'auto' },
  chevron: { width: 24, marginHorizontal: -8 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
}));
