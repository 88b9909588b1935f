import {getFlag, setFlag} from '../flags';

const FLAGS = Object.values(
  import.meta.glob('../services/*/flags.js', {eager: true, import: 'FLAGS'}),
).flat();

export function FlagSection() {
  return (
    <section>
      <h2>Switches</h2>
      <p>They apply to every device in this browser, in open tabs too.</p>
      {FLAGS.map(({name, label, options}) => (
        <div key={name} className="flag">
          <label htmlFor={name}>{label}</label>
          <select
            id={name}
            defaultValue={getFlag(name, options[0])}
            onChange={event => setFlag(name, event.target.value)}>
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </div>
      ))}
    </section>
  );
}
