/** Whether the row called `media` is a flow's cover or an entry's photo. */
export const IS_IN_USE = `(
  EXISTS (SELECT FROM flows WHERE cover_key = media.key)
  OR EXISTS (SELECT FROM log_entries WHERE photo_key = media.key))`;
