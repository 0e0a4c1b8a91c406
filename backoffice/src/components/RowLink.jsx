import { Link } from "react-router";
import classes from "./DataTable.module.css";

/** A link in a cell of DataTable that makes its whole row clickable. */
export function RowLink(linkProps) {
  return <Link className={`${classes.rowLink} mantine-focus-auto`} {...linkProps} />;
}
