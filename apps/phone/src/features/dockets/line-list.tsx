import { Fragment, type ReactElement, useState } from 'react';
import { FoldButton } from '@/features/records/fields/fold';
import { Block } from '@/ui/block';
import { Section } from '@/ui/section';
import { themedStyles } from '@/ui/theme';
import { LineRow } from './docket-row';
import { LineButtons } from './line-buttons';
import { LineFields, type LinesProps } from './line-fields';
import { isRemovable } from './line-values';

/** On a phone the lines are ruled rows, and one at a time is open. A plain trade is just its fields. */
export function LineList({ docket, problems }: LinesProps): ReactElement {
  const styles = useStyles();
  const { lines } = docket;
  const [openId, setOpenId] = useState(() => lines.find(({ input }) => !input.priceMode)?.id);
  const [shown, setShown] = useState(problems);
  if (problems !== shown) {
    setShown(problems);
    setOpenId(lines[problems[0]?.line ?? -1]?.id ?? openId);
  }

  const [only] = lines.length === 1 ? lines : [];
  const splitFrom = lines.find(({ id }) => id === openId) ?? lines.at(-1);
  return (
    <>
      {only ? (
        <Block>
          <LineFields key={only.id} {...{ docket, problems }} line={only} />
        </Block>
      ) : (
        <Section>
          {lines.map((line) => {
            const open = line.id === openId;
            return (
              <Fragment key={line.id}>
                <LineRow
                  line={line.input}
                  expanded={open}
                  onPress={() => setOpenId(open ? undefined : line.id)}
                />
                {open && (
                  <Block style={styles.open}>
                    <LineFields {...{ docket, line, problems }} />
                    {isRemovable(lines, line) && (
                      <FoldButton
                        icon="close"
                        label={line.splitFromId ? 'Remove this line' : 'Take it off this docket'}
                        onPress={() => docket.remove(line)}
                      />
                    )}
                  </Block>
                )}
              </Fragment>
            );
          })}
        </Section>
      )}
      <Block>
        <LineButtons
          docket={docket}
          onAdd={() => setOpenId(splitFrom && docket.split(splitFrom))}
          onJoined={setOpenId}
        />
      </Block>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  open: { paddingVertical: 16, borderBottomWidth: 1, borderColor: colours.rule },
}));
