/* What the frame and Home draw beyond firstStyles.css. */
@import '@mantine/core/styles/AppShell.layer.css';
@import '@mantine/core/styles/Burger.layer.css';
@import '@mantine/core/styles/Divider.layer.css';
@import '@mantine/core/styles/NavLink.layer.css';
@import '@mantine/core/styles/Notification.layer.css';
@import '@mantine/core/styles/Progress.layer.css';
@import '@mantine/notifications/styles.layer.css';
