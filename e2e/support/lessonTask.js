/** Opens the task at the stored progress's `currentStep` in the lab. */
export async function openCurrentTask(page) {
  await page.getByTestId('tab-lessons').tap();
  await page.getByTestId('lesson-continue').tap();
  await page.getByRole('button', { name: 'Open in Probe Lab' }).tap();
  await page.getByTestId('task-banner').waitFor();
}
