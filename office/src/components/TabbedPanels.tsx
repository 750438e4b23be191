import { Box, Tab, Tabs } from '@mui/material';
import { type ReactNode, useState } from 'react';

/** `panels` maps each tab's label to its content. Only the selected one is mounted. */
export function TabbedPanels({ panels }: { panels: Record<string, ReactNode> }): ReactNode {
  const labels = Object.keys(panels);
  const [selectedLabel, setSelectedLabel] = useState(labels[0] ?? '');
  return (
    <>
      <Tabs
        value={selectedLabel}
        onChange={(_event, label: string) => setSelectedLabel(label)}
        variant="scrollable"
        scrollButtons={false}
        sx={{ mt: 3 }}
      >
        {labels.map(label => (
          <Tab key={label} value={label} label={label} />
        ))}
      </Tabs>
      <Box role="tabpanel" aria-label={selectedLabel} sx={{ mt: 2 }}>
        {panels[selectedLabel]}
      </Box>
    </>
  );
}
