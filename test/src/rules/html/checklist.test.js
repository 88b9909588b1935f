import {uncheckAllItems} from '../../../../src/rules/html/checklist';

const buildBody = checked =>
  `<p>a&nbsp; &amp; &lt;li data-checked="true"&gt;<br></p><p></p><hr><img data-attachment-id="1"><ul data-type="taskList"><li data-checked="${checked}"><p>x</p></li><li data-checked="${checked}"><p>y</p></li></ul>`;

test('uncheckAllItems changes the items’ attributes and nothing else', () => {
  expect(uncheckAllItems(buildBody(true))).toBe(buildBody(false));
});
