import {observer} from 'mobx-react';
import {useState} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useStores} from '../hooks/use_stores';
import {useWindowLayout} from '../hooks/use_window_layout';
import {ColorPanel} from './color_panel';
import {ContextPanel} from './context_panel';
import {ToolButton} from './tool_button';
import {getToolLayout} from './tool_layout';
import {ToolRow} from './tool_row';
import {TOOLS} from './tools';

/** The formatting tools. Its panels open in place, so the keyboard stays up. */
export const Toolbar = observer(function Toolbar({background}) {
  const {commands, page} = useStores().editor;
  const {contentWidth, isShort} = useWindowLayout();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [openPanel, setOpenPanel] = useState(null);
  const {mainRow, panelRows} = getToolLayout(contentWidth);
  // On a short screen, only one scrolling row fits above the keyboard.
  const formatRows =
    isShort && isKeyboardVisible ? [panelRows.flat()] : panelRows;

  function showTableCommands() {
    if (!page.isActive('table')) {
      commands.runAtCaret('table');
    }
    setOpenPanel(null);
  }

  function runTool(name) {
    const {panel, paste, request} = TOOLS[name];
    if (panel) {
      setOpenPanel(panel === openPanel ? null : panel);
    } else if (request) {
      page.addRequest({name: request});
    } else if (paste) {
      commands.paste(paste);
    } else if (name === 'table') {
      showTableCommands();
    } else {
      commands.runAtCaret(name);
    }
  }

  function renderRow(names) {
    return (
      <ToolRow key={names[0]} isPanel={names !== mainRow}>
        {names.map(name => (
          <ToolButton
            key={name}
            name={name}
            width={contentWidth / mainRow.length}
            isExpanded={openPanel === name}
            onPress={() => runTool(name)}
          />
        ))}
      </ToolRow>
    );
  }

  return (
    <View role="toolbar" aria-label="Editing tools">
      {openPanel === null && <ContextPanel />}
      {openPanel === 'format' && formatRows.map(renderRow)}
      {['textColor', 'highlight'].includes(openPanel) && (
        <ColorPanel
          command={openPanel}
          background={background}
          onDone={() => setOpenPanel(null)}
        />
      )}
      {renderRow(mainRow)}
    </View>
  );
});
