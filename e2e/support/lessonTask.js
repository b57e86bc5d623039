/** Opens, in the lab, the task at which the stored progress stands. */
export async function openCurrentTask(page) {
  await page.getByTestId('tab-lessons').tap();
  await page.getByTestId('lesson-continue').tap();
  await page.getByRole('button', { name: 'Open in Probe Lab' }).tap();
  await page.getByTestId('task-banner').waitFor();
}
