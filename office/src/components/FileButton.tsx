import FileUploadOutlined from '@mui/icons-material/FileUploadOutlined';
import { Button, type ButtonProps } from '@mui/material';
import { type ChangeEvent, type ReactNode, useRef } from 'react';

interface FileButtonProps extends ButtonProps {
  accept: string;
  onFile: (file: File) => void;
}

export function FileButton({ accept, onFile, ...button }: FileButtonProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) {
      onFile(file);
    }
    // Otherwise choosing the same file again, once corrected, fires no event.
    target.value = '';
  }

  return (
    <>
      <Button
        variant="outlined"
        startIcon={<FileUploadOutlined />}
        onClick={() => inputRef.current?.click()}
        {...button}
      />
      <input ref={inputRef} type="file" accept={accept} onChange={handleChange} hidden />
    </>
  );
}
