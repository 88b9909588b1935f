import {setItemChecked} from '../../../../src/rules/html/checklist';

const buildBody = checked =>
  `<p>a  &amp; &lt;b/&gt;<br></p><p></p><hr><img data-attachment-id="1"><ul data-type="taskList"><li data-checked="false"><p>x</p></li><li data-checked="${checked}"><p>y</p></li></ul>`;

test('setItemChecked changes one attribute and nothing else', () => {
  expect(setItemChecked(buildBody(false), 1, true)).toBe(buildBody(true));
});
