import {DrawingSketch} from './DrawingSketch';

/** Resolves to an empty drawing or map, or to that of `attachment`. */
export async function createSketch(services, kind, attachment) {
  const Model =
    kind === 'map' ? (await import('./MapSketch')).MapSketch : DrawingSketch;
  const sketch = Model.create({source_attachment_id: attachment?.id}, services);
  if (attachment) {
    sketch.loadAttachment(attachment);
  }
  return sketch;
}
