import { nameKey } from '@stockbook/domain/model/setup';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Block } from './block';
import { Button } from './button';
import { Chip, type ChipProps } from './chips';
import { errorMessage } from './error-message';
import type { Option } from './option';
import { ListItem } from './list-item';
import { LONG_LIST, matching } from './search';
import { Section } from './section';
import { Sheet } from './sheet';
import { Text } from './text';
import { SearchField, TextField } from './text-field';
import { useIsWide } from './theme';
import { usePress } from './use-press';

/** A way to add an option in place. `save` gives the new option's value, or throws a Refusal. */
export interface Creation<Value extends string> {
  /** As in "New location". */
  noun: string;
  /** Whatever else `save` needs to know, shown under the name. */
  fields?: ReactNode;
  save: (name: string) => Promise<Value>;
}

interface PickerSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
  create?: Creation<Value>;
}

interface NewOptionProps<Value extends string> {
  create: Creation<Value>;
  suggested: string;
  onCreated: (value: Value) => void;
}

function NewOption<Value extends string>({
  create,
  suggested,
  onCreated,
}: NewOptionProps<Value>): ReactElement {
  const [name, setName] = useState(suggested);
  const [error, setError] = useState<string>();
  const { press, busy } = usePress(() =>
    create.save(name).then(onCreated, (failure: unknown) => setError(errorMessage(failure))),
  );
  return (
    <Block>
      <TextField
        label={`Name of the new ${create.noun}`}
        autoFocus
        value={name}
        onChange={setName}
        error={error}
        onSubmitEditing={press}
      />
      {create.fields}
      <Button label={`Add ${create.noun}`} busy={busy} onPress={press} />
    </Block>
  );
}

/** The list that a Picker opens. Mount it while it is open. */
export function PickerSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
  create,
}: PickerSheetProps<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const [creating, setCreating] = useState(false);
  const long = options.length > LONG_LIST;
  const wide = useIsWide();
  const matches = matching(options, search, ({ label, detail = '' }) => `${label} ${detail}`);
  const choose = (chosen: Value): void => {
    onClose();
    onChange(chosen);
  };

  if (create && creating) {
    const taken = options.some(({ label }) => nameKey(label) === nameKey(search));
    return (
      <Sheet title={title} onClose={onClose}>
        <NewOption create={create} suggested={taken ? '' : search} onCreated={choose} />
      </Sheet>
    );
  }
  const footer = create && (
    <Button
      label={`New ${create.noun}`}
      icon="plus"
      variant="secondary"
      onPress={() => setCreating(true)}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} scroll={false} tall={long} footer={footer}>
      {long && (
        <Block style={styles.search}>
          <SearchField
            label="Search"
            value={search}
            onChange={setSearch}
            autoFocus={wide}
            submitBehavior={wide ? 'submit' : undefined}
            onSubmitEditing={() => wide && search && matches[0] && choose(matches[0].value)}
          />
        </Block>
      )}
      <Section />
      <FlatList
        role="radiogroup"
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        renderItem={({ item: { value: own, label, ...rest } }) => (
          <ListItem {...rest} title={label} selected={own === value} onPress={() => choose(own)} />
        )}
        ListEmptyComponent={
          <Text colour="muted" align="center" style={styles.none}>
            {search ? `Nothing matches “${search}”.` : 'There are none yet.'}
          </Text>
        }
      />
    </Sheet>
  );
}

type PickerChipProps = Omit<ChipProps, 'onPress'> & Omit<PickerSheetProps<string>, 'onClose'>;

export function PickerChip({ label, icon, selected, ...list }: PickerChipProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip {...{ label, icon, selected }} onPress={() => setOpen(true)} />
      {open && <PickerSheet {...list} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: 12 },
  none: { padding: 24 },
});
