import { Card, Center, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { LanguageSwitch } from '../components/LanguageSwitch';
import { Brand } from './Brand';

/** The frame of the pages that need no sign-in. */
export function PublicCard({ children }: { children: ReactNode }) {
  return (
    <Center component="main" mih="100dvh" p="md">
      <Stack w="100%" maw={420} gap="lg" align="center">
        <Brand />
        <Card w="100%" p={{ base: 'lg', xs: 'xl' }}>
          <Stack>{children}</Stack>
        </Card>
        <LanguageSwitch />
      </Stack>
    </Center>
  );
}
