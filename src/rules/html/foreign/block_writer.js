import {joinBlocks} from './lists';
import {serializeRuns, trimRuns} from './runs';

/** Collects the blocks of one container: the body, a quote, an item or a cell. */
export class BlockWriter {
  /** The plain text of each paragraph so far. */
  lines = [];
  #blocks = [];
  #runs = [];

  get blockCount() {
    return this.#blocks.length;
  }

  addRuns(runs) {
    runs.forEach(run => this.#runs.push(run));
  }

  /** `block` is an HTML string or a list item. */
  addBlock(block) {
    this.endParagraph();
    this.#blocks.push(block);
  }

  endParagraph() {
    const sourceRuns = this.#runs;
    this.#runs = [];
    if (!sourceRuns.some(({text}) => /[^ \t]/.test(text))) {
      return;
    }
    const runs = trimRuns(sourceRuns);
    const text = runs.map(run => run.text).join('');
    const {headingTag: tag = 'p', alignment} = sourceRuns[0].format;
    const style = alignment ? ` style="text-align: ${alignment};"` : '';
    this.lines.push(text);
    this.#blocks.push(`<${tag}${style}>${serializeRuns(runs)}</${tag}>`);
  }

  toHtml() {
    return joinBlocks(this.#blocks);
  }
}
