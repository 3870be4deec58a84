import { useRef } from 'react';
import { View } from 'react-native';
import { ListRow } from '../base/ListRow';
import { Sheet } from './Sheet';

/**
 * @typedef {object} Action
 * @property {string} title
 * @property {string} icon
 * @property {string} [subtitle]
 * @property {import('../../styles/theme').Tone} [tone]
 * @property {boolean} [destructive]
 * @property {() => void} onPress
 */

/**
 * A Sheet of actions. The chosen one runs after the sheet is gone, so it can open a system picker
 * or another Sheet.
 * @param {{ visible: boolean, title: string, actions: Action[], onClose: () => void }} props
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  const chosenAction = useRef(null);

  function chooseAction(action) {
    chosenAction.current = action;
    onClose();
  }

  function runChosenAction() {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet onClose={onClose} onDismissed={runChosenAction} {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
