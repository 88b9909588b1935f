/** `links` maps each label to its URL. */
export function LinkSection({title, description, links}) {
  return (
    <section>
      <h2>{title}</h2>
      <p>{description}</p>
      <nav aria-label={title}>
        {Object.entries(links).map(([label, url]) => (
          <a key={url} href={url}>
            {label}
          </a>
        ))}
      </nav>
    </section>
  );
}
