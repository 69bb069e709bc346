# Personal matches
global_vars:
  - name: me
    type: echo
    params:
      echo: Zoë
whole_word: &whole_word
  word: true
matches:
  - trigger: ":sig"
    replace: |-
      Best regards,
      {{me}}
  - triggers: [btw, no, 010]
    replace: "it's fine"
    propagate_case: true
    <<: *whole_word
  - trigger: ":tmr"
    replace: "Due {{ day }}."
    vars:
      - name: day
        type: date
        params: { format: "%A %-d %B", offset: 86400 }
  - trigger: ":a"
    replace: "[$|$]({{link}})"
    vars: [{ name: link, type: clipboard }]
  - trigger: ":ls"
    replace: "{{output}}"
    vars: [{ name: output, type: shell, params: { cmd: ls } }]
