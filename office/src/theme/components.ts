import type { ThemeOptions } from '@mui/material';
import { type Palette, radii, sizes, spacing } from '@punnet/brand/tokens';

export function createComponentOverrides(tokens: Palette): ThemeOptions['components'] {
  const hairline = `1px solid ${tokens.hairline}`;
  const menu = { border: hairline, borderRadius: radii.input };
  const inputDefaults = {
    variant: 'outlined',
    size: 'small',
    margin: 'dense',
    fullWidth: true,
  } as const;

  return {
    MuiCssBaseline: {
      styleOverrides: {
        '*': { textRendering: 'geometricPrecision' },
        // Keeps a focused input clear of a form's sticky Save bar.
        html: { scrollPaddingBlock: 2 * sizes.toolbar },
      },
    },
    MuiButtonBase: {
      styleOverrides: { root: { '&.Mui-focusVisible': { outline: `2px solid ${tokens.ink}` } } },
    },
    MuiButton: {
      styleOverrides: {
        root: { borderRadius: radii.pill, whiteSpace: 'nowrap', flexShrink: 0 },
        sizeSmall: { paddingInline: spacing.md, fontSize: '0.9rem' },
        sizeMedium: { paddingInline: spacing.lg, minHeight: sizes.touchTarget },
        containedPrimary: {
          backgroundColor: tokens.brand,
          color: tokens.onBrand,
          '&:hover': { filter: 'brightness(1.06)' },
        },
        outlinedPrimary: { color: tokens.ink, borderColor: tokens.muted },
      },
    },
    MuiTextField: { defaultProps: inputDefaults },
    MuiFormControl: { defaultProps: inputDefaults },
    MuiOutlinedInput: {
      styleOverrides: {
        root: { borderRadius: radii.input },
        input: { '&::placeholder': { color: tokens.muted, opacity: 1 } },
      },
    },
    MuiFormHelperText: { styleOverrides: { root: { marginBottom: spacing.xs } } },
    MuiAutocomplete: { defaultProps: { fullWidth: true }, styleOverrides: { paper: menu } },
    MuiPopover: { styleOverrides: { paper: menu } },
    MuiDialog: { styleOverrides: { paper: { borderRadius: radii.sheet, padding: spacing.sm } } },
    MuiDialogActions: {
      styleOverrides: { root: { paddingInline: spacing.xl, paddingBottom: spacing.gutter } },
    },
    // At the bottom it would cover a form's Save bar.
    RaNotification: { defaultProps: { anchorOrigin: { vertical: 'top', horizontal: 'center' } } },
    MuiDialogTitle: { styleOverrides: { root: { fontWeight: 700 } } },
    MuiPaper: {
      styleOverrides: { root: { backgroundImage: 'none' }, rounded: { borderRadius: radii.tile } },
    },
    MuiSwitch: {
      styleOverrides: { thumb: { boxSizing: 'border-box', border: `1px solid ${tokens.muted}` } },
    },
    MuiChip: { styleOverrides: { root: { fontWeight: 600 } } },
    MuiTooltip: { styleOverrides: { tooltip: { borderRadius: radii.input } } },
    MuiTabs: {
      styleOverrides: {
        root: { borderBottom: hairline },
        indicator: { backgroundColor: tokens.brand, height: 3 },
      },
    },
    MuiTableCell: {
      styleOverrides: {
        root: { borderBottom: hairline },
        sizeSmall: { padding: `${spacing.sm}px ${spacing.md}px`, height: sizes.button },
        head: { color: tokens.muted, fontWeight: 600, whiteSpace: 'nowrap' },
      },
    },
    MuiAlert: {
      styleOverrides: {
        standard: { color: tokens.ink, alignItems: 'center' },
        standardInfo: { backgroundColor: tokens.fish },
        standardSuccess: { backgroundColor: tokens.produce },
        standardWarning: { backgroundColor: tokens.peach },
        standardError: { backgroundColor: tokens.butcher },
        action: { paddingTop: 0 },
      },
    },
    MuiSnackbarContent: {
      styleOverrides: {
        root: { backgroundColor: tokens.ink, color: tokens.page, borderRadius: radii.tile },
      },
    },
    // An invalid form focuses its first error, where an open list would cover the messages.
    RaAutocompleteInput: { defaultProps: { openOnFocus: false } },
    RaConfirm: { styleOverrides: { root: { '& .MuiButton-startIcon': { display: 'none' } } } },
    RaDataTable: { defaultProps: { bulkActionButtons: false } },
  };
}
