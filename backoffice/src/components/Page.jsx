import { Stack } from "@mantine/core";
import { PageHeader } from "./PageHeader.jsx";

export function Page({ children, ...headerProps }) {
  return (
    <Stack p={24} maw={1600} mx="auto">
      <PageHeader {...headerProps} />
      {children}
    </Stack>
  );
}
