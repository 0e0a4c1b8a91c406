import { execFileSync } from "node:child_process";

// Jest cannot change its own time zone, so each case runs in a new process.
const SCRIPT = `
  import { toCalendarDate, toLocalNoon } from "../../device/localDate.js";
  const instants = [toLocalNoon("2030-05-01"), new Date(2030, 4, 1), new Date(2030, 4, 1, 23, 59)];
  console.log(JSON.stringify(instants.map(toCalendarDate)));
`;

test.each(["Pacific/Kiritimati", "Europe/Paris", "Pacific/Pago_Pago"])(
  "a picked date stays the same day in %s",
  (timeZone) => {
    const output = execFileSync(process.execPath, ["--input-type=module", "--eval", SCRIPT], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
    });

    expect(JSON.parse(output)).toEqual(["2030-05-01", "2030-05-01", "2030-05-01"]);
  },
);
