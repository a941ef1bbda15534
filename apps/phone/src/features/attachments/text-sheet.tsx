import { editAttachmentText } from '@stockbook/device/attachments/save-attachment';
import type { Attachment } from '@stockbook/domain/model/attachment';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFarm } from '@/services/farm';
import { Button, ButtonRow } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { FormError, FormText, useSubmit } from '@/ui/form';
import { Sheet } from '@/ui/sheet';
import { useDeleteAttachment } from './use-attachment-actions';

interface TextSheetProps {
  title: string;
  label: 'Note' | 'Caption' | 'File name';
  text?: string;
  onSave: (text: string) => Promise<unknown>;
  onDelete?: () => Promise<void>;
  onClose: () => void;
}

export function TextSheet(props: TextSheetProps): ReactElement {
  const { title, label, text = '', onSave, onDelete, onClose } = props;
  const form = useForm({ defaultValues: { text } });
  const { control, formState } = form;
  const { isDirty } = formState;
  const save = useSubmit(form, (values) => onSave(values.text).then(onClose));
  const close = async (): Promise<void> => {
    const question = {
      title: 'Discard what you typed?',
      action: 'Discard',
      cancel: 'Keep editing',
    };
    if (!isDirty || (await confirm({ ...question, destructive: true }))) onClose();
  };
  const footer = (
    <>
      <FormError control={control} />
      <ButtonRow>
        {onDelete && <Button label="Delete" variant="danger" onPress={onDelete} />}
        <Button label="Save" spokenLabel={`Save ${label.toLowerCase()}`} onPress={save} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={title} padded onClose={() => void close()} footer={footer}>
      <FormText
        control={control}
        name="text"
        label={label}
        autoFocus
        multiline={label === 'Note'}
      />
    </Sheet>
  );
}

interface EditTextSheetProps extends Pick<TextSheetProps, 'label' | 'onClose'> {
  attachment: Attachment;
}

/** Changes a note's words, a file's name or a photo's caption. */
export function EditTextSheet({ attachment, label, onClose }: EditTextSheetProps): ReactElement {
  const { farmId, device } = useFarm();
  const remove = useDeleteAttachment();
  const [opened] = useState(attachment);
  return (
    <TextSheet
      title={`Edit ${attachment.kind}`}
      label={label}
      text={attachment.text}
      onSave={(text) => editAttachmentText(device, farmId, attachment.id, text, opened)}
      onDelete={label === 'Caption' ? undefined : () => remove(attachment).then(onClose)}
      onClose={onClose}
    />
  );
}
