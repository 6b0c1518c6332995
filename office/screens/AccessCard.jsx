import { Button, Card, Center, Stack, Text, Title } from '@mantine/core'
import { useDocumentTitle } from '@mantine/hooks'
import Logo from '../components/Logo.jsx'
import Notice from '../components/Notice.jsx'
import { pageLanguage } from '../services/words.js'

// The frame of every page that comes before sign-in. With no `submitLabel` it only informs.
export default function AccessCard({
  title,
  intro,
  form,
  submitLabel,
  footer,
  children,
}) {
  useDocumentTitle(`${title} · Treadshift`)
  return (
    <Center component="main" lang={pageLanguage()} mih="100dvh" p="md">
      <Stack w="100%" maw={440} align="center">
        <Logo size={64} />
        <Title order={1} size={32}>
          Treadshift
        </Title>
        <Card w="100%" padding="xl">
          <Stack component="form" noValidate onSubmit={form?.submit}>
            <Title order={2} size={22}>
              {title}
            </Title>
            {intro && (
              <Text c="dimmed" size="sm">
                {intro}
              </Text>
            )}
            {children}
            <Notice>{form?.failure}</Notice>
            {submitLabel && (
              <Button type="submit" size="lg" fz="md" loading={form.submitting}>
                {submitLabel}
              </Button>
            )}
          </Stack>
        </Card>
        {footer}
      </Stack>
    </Center>
  )
}
