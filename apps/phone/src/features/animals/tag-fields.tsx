import { readEid } from '@stockbook/domain/animals/identity';
import type { Tags } from '@stockbook/domain/animals/tags';
import { TAG_COLOURS } from '@stockbook/domain/model/animal';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Columns } from '@/ui/block';
import { FormPicker, FormText } from '@/ui/form';

type TagValues = Record<keyof Tags, string>;

const COLOURS = [
  ...TAG_COLOURS.map((value) => ({ value, label: value.charAt(0).toUpperCase() + value.slice(1) })),
  { value: '', label: 'None' },
];

export function readTags({ eid, vid, vidColour }: TagValues): Tags {
  return {
    eid: eid.trim() ? readEid(eid) : undefined,
    vid: vid.trim() || undefined,
    vidColour: TAG_COLOURS.find((colour) => colour === vidColour),
  };
}

export function TagFields({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  const { control } = useFormContext<TagValues>();
  return (
    <>
      <FormText
        control={control}
        name="eid"
        label="Electronic tag"
        placeholder="Scan it, or type its 15 digits"
        inputMode="numeric"
        autoFocus={autoFocus}
      />
      <Columns>
        <FormText
          control={control}
          name="vid"
          label="Visual tag"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormPicker control={control} name="vidColour" label="Colour" options={COLOURS} />
      </Columns>
    </>
  );
}
