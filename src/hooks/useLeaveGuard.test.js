import { Button } from '../components/base/Button';
import { pressButton } from '../testing/interactions';
import { renderScreen } from '../testing/renderScreen';
import { useLeaveGuard } from './useLeaveGuard';

function EditorScreen({ navigation, route }) {
  const allowLeave = useLeaveGuard(route.params.isDirty);
  function saveChanges() {
    allowLeave();
    navigation.goBack();
  }
  return (
    <>
      <Button title="Back" onPress={() => navigation.goBack()} />
      <Button title="Save" onPress={saveChanges} />
    </>
  );
}

test.each([
  ['leaves at once with no changes', false, ['Back'], false],
  ['stays when the user keeps editing', true, ['Back', 'Keep editing'], true],
  ['leaves when the user discards the changes', true, ['Back', 'Discard'], false],
  ['leaves without a question after a save', true, ['Save'], false],
])('%s', async (_name, isDirty, buttonNames, expectedIsOpen) => {
  const { isScreenOpen } = await renderScreen(EditorScreen, { params: { isDirty } });

  for (const name of buttonNames) await pressButton(name);

  expect(isScreenOpen()).toBe(expectedIsOpen);
});
