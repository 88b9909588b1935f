<data-extraction-rules>
  <!-- Keystore keys stay on the old phone, so what they encrypt must stay too. -->
  <device-transfer>
    <exclude domain="sharedpref" path="SecureStore.xml" />
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
  </device-transfer>
</data-extraction-rules>
