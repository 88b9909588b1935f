/** Lists the pins of the maps in visible notes, newest note first. */
export function listPins(db) {
  return db.query(
    `SELECT map.id, pinLat AS lat, pinLng AS lng, mapZoom AS zoom,
       coalesce(pinLabel, '') AS label, note.title, note.preview, note.type
     FROM attachments AS map INDEXED BY pinned_attachments
     CROSS JOIN visible_notes AS note ON note.id = map.noteId
     WHERE pinLat IS NOT NULL AND isInBody = 1
     ORDER BY note.updatedAt DESC`,
  );
}
