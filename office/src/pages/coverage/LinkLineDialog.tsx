import {
  lineLinkChoiceSchema,
  officeUnmatchedLineRoutes,
  type UnmatchedLine,
} from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { RadioButtonGroupInput } from 'react-admin';

import { useRouteMutation } from '../../api/hooks';
import { FormDialog } from '../../components/FormDialog';
import { ProductPicker } from '../../inputs/ProductPicker';

interface LinkLineDialogProps {
  line: UnmatchedLine;
  onClose: () => void;
}

export function LinkLineDialog({ line, onClose }: LinkLineDialogProps): ReactNode {
  const link = useRouteMutation(
    officeUnmatchedLineRoutes.link,
    () => 'Linked, on past receipts too',
  );
  const choices = lineLinkChoiceSchema.shape.kind.options
    .filter(kind => line[kind])
    .map(kind => ({ id: kind, name: `Every line with the ${kind} “${line[kind]}”` }));

  return (
    <FormDialog
      title={`Link “${line.label || line.code}”`}
      schema={lineLinkChoiceSchema}
      defaultValues={{ kind: choices[0]?.id }}
      submitLabel="Link"
      isPending={link.isPending}
      onSubmit={choice =>
        link.mutate({ body: { ...choice, value: line[choice.kind] ?? '' } }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <ProductPicker source="productId" label="Product" />
      <RadioButtonGroupInput
        source="kind"
        label="Applies to"
        choices={choices}
        translateChoice={false}
        row={false}
      />
    </FormDialog>
  );
}
