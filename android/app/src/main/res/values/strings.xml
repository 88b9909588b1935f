<resources>
  <string name="app_name">Tuckleaf</string>
  <string name="shortcut_memo">New memo</string>
  <string name="shortcut_todo">New to-do</string>
</resources>
