import { Tabs } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../i18n';

interface Tab {
  label: string;
  count: number;
  panel: ReactNode;
}

/** A tab for each list that has rows. */
export function CountedTabs({ tabs }: { tabs: Record<string, Tab> }) {
  const { number } = useFormat();
  const [wanted, setWanted] = useState<string | null>(null);
  const filled = Object.entries(tabs).filter(([, { count }]) => count > 0);
  const [shown] = filled.find(([name]) => name === wanted) ?? filled[0] ?? [];
  if (!shown) return null;
  return (
    <Tabs value={shown} onChange={setWanted} keepMounted={false}>
      <Tabs.List mb="sm">
        {filled.map(([name, { label, count }]) => (
          <Tabs.Tab key={name} value={name}>
            {label} ({number(count)})
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {filled.map(([name, { panel }]) => (
        <Tabs.Panel key={name} value={name}>
          {panel}
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}
