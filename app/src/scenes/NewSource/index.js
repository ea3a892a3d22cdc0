import { useState } from "react";

import KeyHandover from "~/containers/KeyHandover";

import SourceForm from "./SourceForm";

export default function NewSource({ navigation }) {
  // Only here, never in a route or the cache: both are written to disk.
  const [created, setCreated] = useState(null);

  return created ? (
    <KeyHandover source={created} onDone={navigation.goBack} />
  ) : (
    <SourceForm onCreated={setCreated} />
  );
}
